import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { StackParamList } from '../navigation/routes';

export function useAppNavigation(): StackNavigationProp<StackParamList> {
  return useNavigation<StackNavigationProp<StackParamList>>();
}
