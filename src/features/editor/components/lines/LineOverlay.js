import { LineMenu } from './LineMenu';
import { LinePriceDialog } from '../../../../components/builds/LinePriceDialog';
import { OtherItemDialog } from '../otherItems/OtherItemDialog';

/** `overlay` is `{ type: 'menu' | 'price' | 'otherItem', line }`. An 'otherItem' without `line` adds one. */
export function LineOverlay({ overlay, itemActions, onChangeOverlay }) {
  const { type, line } = overlay;
  const closeOverlay = () => onChangeOverlay(null);

  if (type === 'price') {
    const setPrice = (priceJpy) => itemActions.setPrice(line, priceJpy);
    return <LinePriceDialog line={line} onSubmit={setPrice} onClose={closeOverlay} />;
  }
  if (type === 'otherItem') {
    const saveFields = (fields) =>
      line ? itemActions.updateOtherItem(line, fields) : itemActions.addOtherItem(fields);
    return <OtherItemDialog otherItem={line} onSubmit={saveFields} onClose={closeOverlay} />;
  }
  return <LineMenu line={line} itemActions={itemActions} onOpenOverlay={onChangeOverlay} onClose={closeOverlay} />;
}
