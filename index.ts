import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneDependencies } from '@/adapters/createPhoneDependencies';
import { App } from '@/app/App';

const dependencies = createPhoneDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
