import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createServices } from './src/infrastructure/services/createServices';

const services = createServices();

registerRootComponent(() => <App services={services} />);
