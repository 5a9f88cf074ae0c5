// Routes load lazily in a browser. Importing the first screen's here puts them in the entry
// script, so that the app starts without waiting for another.
import '../app/_layout';
import '../app/(app)/_layout';
import '../app/(app)/(tabs)/_layout';
import '../app/(app)/(tabs)/index';
import '../app/welcome';
// Welcome asks it at once whether passkeys work.
import 'react-native-passkeys';
