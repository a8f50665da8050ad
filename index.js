import { App } from './App';
import { createNativeServices } from './src/services/native-services';
import { registerApp } from './src/startup/register-app';

registerApp(App, createNativeServices);
