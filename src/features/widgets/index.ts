export { refreshWidget } from './refresh';
export { WidgetService } from './widget-service';
