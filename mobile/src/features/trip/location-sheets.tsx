import CircleStop from 'lucide-react-native/icons/circle-stop';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { InlineIcon, type IconComponent } from '../../ui/icon.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { usePermissionRemedies } from '../settings/use-permission-remedies.ts';

interface LocationDisclosureSheetProps {
  onAccept: () => void;
  onDecline: () => void;
  onClose: () => void;
}

/** Google Play requires this disclosure before the system's background location prompt. */
export function LocationDisclosureSheet(props: LocationDisclosureSheetProps) {
  const { t } = useTranslation(['trip', 'common']);
  const { platform } = useDevice();
  return (
    <Sheet
      icon={MapPin}
      title={t('disclosure.title')}
      message={t('disclosure.message')}
      onClose={props.onClose}
    >
      <Card color="background">
        <Fact icon={Users} text={t('disclosure.audience')} />
        <Fact icon={CircleStop} text={t('disclosure.duration')} />
        <Fact icon={Settings} text={t(`disclosure.instruction.${platform}`)} />
      </Card>
      <View style={styles.buttons}>
        <Button label={t('disclosure.accept')} onPress={props.onAccept} />
        <Button label={t('common:notNow')} variant="plain" onPress={props.onDecline} />
      </View>
    </Sheet>
  );
}

function Fact({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.fact}>
      <InlineIcon icon={icon} color="primary" />
      <Text variant="secondary">{text}</Text>
    </View>
  );
}

export function WhileUsingSheet(props: { onStart: () => void; onClose: () => void }) {
  const { t } = useTranslation(['trip', 'common']);
  const { openAppSettings } = usePermissionRemedies();
  return (
    <Sheet
      icon={TriangleAlert}
      iconTone="warning"
      title={t('whileUsing.title')}
      message={t('whileUsing.message')}
      onClose={props.onClose}
    >
      <View style={styles.buttons}>
        <Button label={t('whileUsing.start')} onPress={props.onStart} />
        <Button label={t('common:openSettings')} variant="plain" onPress={openAppSettings} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.md },
  buttons: { gap: SPACING.xs },
});
