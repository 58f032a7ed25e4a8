export { ActiveChoiceRow, PlanRow } from './plan-rows';
