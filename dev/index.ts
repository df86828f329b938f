import { Platform } from 'react-native';

// Each entry is loaded only on its own platform: some native packages throw when a browser imports them.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browser/browserEntry');
else require('./phoneEntry');
