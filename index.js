import { AppRegistry } from 'react-native';
import { App } from './App';
import appConfig from './app.json';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
