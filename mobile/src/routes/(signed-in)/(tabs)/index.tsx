export { DeliveriesScreen as default } from '../../../features/deliveries/list/deliveries-screen.tsx';
