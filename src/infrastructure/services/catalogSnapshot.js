export { default as catalogSnapshot } from '../../../assets/catalog.json';
