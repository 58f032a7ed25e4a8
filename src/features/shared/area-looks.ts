import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';

export const AREA_LOOKS = {
  money: { icon: Wallet, tone: 'money' },
  tasks: { icon: ListChecks, tone: 'tasks' },
  habits: { icon: 'flame', tone: 'habits' },
  workouts: { icon: 'dumbbell', tone: 'workouts' },
} as const;
