export { GateCardScreen as default } from '../../../../features/gate-card/gate-card-screen.tsx';
