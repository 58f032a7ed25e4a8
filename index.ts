import 'expo-router/entry';
import { serveInBackground } from './src/features/shell/background-work';

serveInBackground();
