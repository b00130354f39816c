import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { PERMISSION_NAMES, type PermissionName } from '../../device/permissions';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';

const ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-off',
  camera: 'camera',
  photos: 'images',
};

export function PermissionBanners(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const statuses = useAppSelector((state) => state.device.permissions);
  const { requestPermission } = usePermission('notifications');
  return (
    <>
      {statuses.notifications === 'undetermined' && (
        <Banner
          tone="accent"
          icon="notifications"
          title={t('notifications.offer.title')}
          message={t('notifications.offer.message')}
          actions={[{ label: t('notifications.offer.confirm'), onPress: requestPermission }]}
        />
      )}
      {PERMISSION_NAMES.filter((name) => statuses[name] === 'denied').map((name) => (
        <Banner
          key={name}
          tone="warning"
          icon={ICONS[name]}
          title={t(`permissions.${name}.title`)}
          message={t(`permissions.${name}.message`)}
          actions={[
            { label: t('permissions.openSettings'), onPress: () => permissions.openSettings(name) },
          ]}
        />
      ))}
    </>
  );
}
