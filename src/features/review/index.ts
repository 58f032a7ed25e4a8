export { ReviewNotice, ReviewRow } from './home-entries';
