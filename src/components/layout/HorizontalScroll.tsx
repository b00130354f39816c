import styled from 'styled-components/native';
import { GUTTER } from '../../theme/theme';

/** Extends over the screen's gutters, so its content scrolls from edge to edge. */
export const HorizontalScroll = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingHorizontal: GUTTER },
})`
  flex-grow: 0;
  flex-shrink: 0;
  margin: 0 -${GUTTER}px;
`;
