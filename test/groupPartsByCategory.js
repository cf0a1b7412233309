import { selectPartsByCategory } from '../redux/catalog/selectors';

export const groupPartsByCategory = selectPartsByCategory.resultFunc;
