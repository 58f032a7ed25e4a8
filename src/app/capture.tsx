export { CaptureSheet as default } from '@/features/capture/capture-sheet';
