import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { StatusPill } from '../../ui/status-pill.tsx';
import type { PermissionSummary } from './permission-summary.ts';

const PILLS = {
  on: { tone: 'success', icon: Check },
  always: { tone: 'success', icon: Check },
  whileUsing: { tone: 'warning', icon: Info },
  notAsked: { tone: 'neutral', icon: CircleDashed },
  approximate: { tone: 'danger', icon: TriangleAlert },
  serviceOff: { tone: 'danger', icon: TriangleAlert },
  off: { tone: 'danger', icon: TriangleAlert },
} as const;

interface PermissionRowProps {
  icon: IconComponent;
  title: string;
  status: PermissionSummary['status'];
  onPress: () => void;
}

export function PermissionRow({ icon, title, status, onPress }: PermissionRowProps) {
  const { t } = useTranslation('settings');
  const hasHint = status === 'whileUsing' || status === 'approximate' || status === 'serviceOff';
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={
        <StatusPill
          {...PILLS[status]}
          label={t(`permissions.status.${status === 'serviceOff' ? 'off' : status}`)}
        />
      }
      note={hasHint ? t(`permissions.hints.${status}`) : undefined}
      onPress={onPress}
    />
  );
}
