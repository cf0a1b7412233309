import { Overlay } from './Overlay';
import { SheetFrame } from './SheetFrame';
import { ToastHost } from './ToastHost';

/** A bottom sheet that is open while it is mounted. */
export function Sheet(frameProps) {
  return (
    <Overlay onClose={frameProps.onClose}>
      <SheetFrame {...frameProps} />
    </Overlay>
  );
}

/** The sheet of a transparent modal route. That route is a native modal, so it needs its own toast host. */
export function RouteSheet(frameProps) {
  return (
    <>
      <SheetFrame {...frameProps} />
      <ToastHost />
    </>
  );
}
