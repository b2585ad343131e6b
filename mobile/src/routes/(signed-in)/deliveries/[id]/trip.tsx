export { TripScreen as default } from '../../../../features/trip/trip-screen.tsx';
