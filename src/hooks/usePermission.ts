import { useCallback } from 'react';
import type { PermissionStatus } from '../device/permissions';
import { permissionChecked } from '../store/deviceSlice';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePermission(name: 'camera' | 'notifications'): {
  status: PermissionStatus;
  requestPermission(): Promise<void>;
} {
  const { permissions } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.device.permissions[name]);
  const requestPermission = useCallback(async () => {
    dispatch(permissionChecked({ name, status: await permissions.requestPermission(name) }));
  }, [dispatch, name, permissions]);
  return { status, requestPermission };
}
