// Writes the types of the app's routes, so that the type checker finds a link to no screen.
import { expo } from './expo';

expo(['customize', 'tsconfig.json']);
