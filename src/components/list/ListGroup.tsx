import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from '../Card';

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a `ListGroup`. */
export const ListGroupItem = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  border-width: 1px;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? 16 : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? 16 : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? 16 : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? 16 : 0)}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
