export { validatePriceText } from '../../components/builds/validatePriceText';
