import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Documents: 'documents',
  Company: 'business',
  Drivers: 'people',
  Profile: 'person',
} as const;

const Tabs = createBottomTabNavigator<TabParamList>();

export const TabScreen = Tabs.Screen;

export function TabNavigator({
  onTabChange,
  children,
}: {
  onTabChange(): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ tabPress: () => onTabChange() }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {children}
    </Tabs.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  // Four labels in large text do not fit, so only the active tab keeps its label.
  const { isLargeText } = useLayout();

  function selectTab(key: string, name: keyof TabParamList): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'muted';
        return (
          <Tab
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={t(`tabs.${name}`)}
            style={{ flexBasis: isLargeText ? 'auto' : 0 }}
            onPress={() => selectTab(route.key, name)}
          >
            {isActive && <ActiveIndicator />}
            <Icon
              name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            {(isActive || !isLargeText) && (
              <Text variant="tab" color={color}>
                {t(`tabs.${name}`)}
              </Text>
            )}
          </Tab>
        );
      })}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Tab = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 3px;
  min-width: ${MIN_TOUCH_SIZE}px;
  padding: 11px 0 9px;
`;

const ActiveIndicator = styled.View`
  position: absolute;
  top: -1px;
  width: 20px;
  height: 3px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
