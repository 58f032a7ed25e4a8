export { LeagueScreen as default } from '@/features/leagues/league-screen';
