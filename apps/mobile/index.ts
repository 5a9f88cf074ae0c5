import 'expo-router/entry';

import './plugins/offline-shell';
