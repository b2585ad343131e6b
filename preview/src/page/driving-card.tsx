import type { Delivery } from '@yacht-delivery/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import Square from 'lucide-react-native/icons/square';
import { useStore } from 'zustand';
import { getBerthPoint, getDistanceM } from '../../../mobile/src/sync/geometry.ts';
import { Button } from '../components/button.tsx';
import { Card } from '../components/card.tsx';
import { Switch } from '../components/controls.tsx';
import { planRoute, START_POSITION } from '../map/driving-route.ts';
import type { Phone } from '../phone/create-phone.ts';

const SPEED_MPS = 30;

export function DrivingCard({ phone: { store }, delivery }: { phone: Phone; delivery?: Delivery }) {
  const { position, remainingRoute, isAirplaneModeOn, isAppActive } = useStore(store);
  const berth = delivery && getBerthPoint(delivery);
  const route = berth ? planRoute(berth, SPEED_MPS) : [];
  // A phone that is not on the route restarts it from the town.
  const routeIndex = route.findIndex((step) => getDistanceM(step, position) < 1);
  const stopAt = (stop = position) => store.setState({ position: stop, remainingRoute: [] });

  return (
    <Card title="On the road">
      <Switch
        label="Airplane mode"
        isOn={isAirplaneModeOn}
        onChange={(isOn) => store.setState({ isAirplaneModeOn: isOn })}
      />
      <Switch
        label="App in the foreground"
        isOn={isAppActive}
        onChange={(isOn) => store.setState({ isAppActive: isOn })}
      />
      {remainingRoute.length > 0 ? (
        <Button icon={Square} onClick={() => stopAt()}>
          Stop driving
        </Button>
      ) : (
        <Button
          icon={Navigation}
          variant="primary"
          disabled={!berth}
          onClick={() => store.setState({ remainingRoute: route.slice(routeIndex + 1) })}
        >
          Drive to the berth
        </Button>
      )}
      <div className="fields">
        <Button onClick={() => stopAt(route[0] ?? START_POSITION)}>Jump to town</Button>
        <Button disabled={!berth} onClick={() => stopAt(route.at(-1))}>
          Jump to berth
        </Button>
      </div>
      {berth && (
        <p className="muted">
          {Math.round(getDistanceM(position, berth)).toLocaleString('en-GB')} m from{' '}
          {delivery.yachtName}
        </p>
      )}
    </Card>
  );
}
