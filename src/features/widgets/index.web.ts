import type * as native from './index';

// A browser has no widgets, so none of their code is downloaded.
export const refreshWidget: typeof native.refreshWidget = async () => undefined;
export const WidgetService: typeof native.WidgetService = () => null;
