export { lookAround } from './look-around';
export { SampleFrame } from './sample-frame';
export { SampleRow } from './sample-row';
