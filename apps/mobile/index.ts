// Entry point on every platform.
import { registerRootComponent } from 'expo';

import { App } from './src/app';

registerRootComponent(App);
