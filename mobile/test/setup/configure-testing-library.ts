import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which the default of 1 s does not allow for on a busy host.
configure({ asyncUtilTimeout: 10_000 });
