export { CatchUpNotice, CatchUpRow } from './entrances';
