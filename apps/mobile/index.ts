import 'expo-router/entry';

import './plugins/first-screen';
import './plugins/offline-shell';
