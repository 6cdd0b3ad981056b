export { absoluteUrl } from '../service/http';
