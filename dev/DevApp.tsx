import { App } from '../src/App';
import { createDevServices } from './devServices';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();

export function DevApp() {
  return (
    <>
      <App services={services.app} />
      <DevPanel services={services} />
    </>
  );
}
