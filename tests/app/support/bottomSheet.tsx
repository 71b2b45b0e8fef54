import * as mock from '@gorhom/bottom-sheet/mock';
import { Portal, PortalProvider } from '@gorhom/portal';

class BottomSheetModal extends mock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

/** The library's own mock, but drawn above the screens and out of their contexts, as on a phone. */
export const bottomSheet = { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
