import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { listAccounts } from '@/data/areas/money/lists';
import { fillPayees } from '@/data/areas/money/payees/fill';
import { type LabelKind, usedLabels } from '@/data/areas/money/reports/labels';
import { filingRules } from '@/data/areas/money/rules/rules';
import { useLive } from '@/data/engine/live/live';
import { fold } from '@/domain/text';
import { useText } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { SearchField } from '@/ui/controls/text-field';
import { CardSlice, List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { LABELS, openLabel } from '../payees/labels';
import { conditionWords, verdictWords } from '../rules/wording';

const TABS = ['payees', 'tags', 'rules'] as const;

type Line = ComponentProps<typeof ListRow> & { id: string; subtitle?: string };

interface LinesProps {
  query: string;
  /** Undefined while they are read. */
  lines: Line[] | undefined;
  empty: ReactNode;
  footer?: ReactNode;
}

function Lines({ query, lines, empty, footer }: LinesProps): ReactNode {
  const { t } = useText();
  const wanted = fold(query.trim());
  const found = lines?.filter(
    ({ title, subtitle = '' }) => !wanted || fold(`${title} ${subtitle}`).includes(wanted),
  );
  return (
    found && (
      <List
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id: _id, ...row }, index }) => (
          <CardSlice first={index === 0} last={index === found.length - 1}>
            <ListRow {...row} chevron />
          </CardSlice>
        )}
        ListEmptyComponent={
          <>{wanted ? <EmptyState icon={SearchX} title={t('ui.noMatches', { query })} /> : empty}</>
        }
        ListFooterComponent={<>{!wanted && footer}</>}
      />
    )
  );
}

function LabelList({ kind, query }: { kind: LabelKind; query: string }): ReactNode {
  const { t, format } = useText();
  const { icon, tone } = LABELS[kind];
  const fill = useAction(fillPayees, {
    message: (count) => t('filing.payee.filled', { count, shown: format.number(count) }),
    undo: true,
  });
  const lines = useLive(usedLabels, kind)?.map(({ id, name, count }) => ({
    id,
    icon,
    tone,
    title: name,
    detail: count > 0 ? format.number(count) : undefined,
    onPress: () => openLabel(kind, id),
  }));
  return (
    <Lines
      query={query}
      lines={lines}
      empty={
        <EmptyState
          icon={icon}
          title={t(`filing.${kind}.emptyTitle`)}
          text={t(`filing.${kind}.emptyText`)}
        />
      }
      footer={
        kind === 'payee' && (
          <Button variant="ghost" label={t('filing.payee.fill')} onPress={() => void fill.run()} />
        )
      }
    />
  );
}

function RuleList({ query }: { query: string }): ReactNode {
  const wording = useText();
  const { t } = wording;
  const accounts = useLive(listAccounts) ?? [];
  const lines = useLive(filingRules)?.map((rule) => ({
    id: rule.id,
    title: conditionWords(wording, rule, accounts),
    subtitle: verdictWords(wording, rule),
    onPress: () => router.push({ pathname: '/rule-form', params: { id: rule.id } }),
  }));
  const empty = (
    <EmptyState
      icon={WandSparkles}
      title={t('filing.rule.emptyTitle')}
      text={t('filing.rule.emptyText')}
    />
  );
  return <Lines query={query} lines={lines} empty={empty} />;
}

/** Everything that transactions are filed by, beside their categories. */
export function FilingScreen(): ReactNode {
  const { t } = useText();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((one) => one === params.tab) ?? 'payees';
  const [query, setQuery] = useState('');
  const header = (
    <>
      <ChipTabs
        label={t('filing.title')}
        options={TABS.map((value) => ({ value, label: t(`filing.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      <SearchField value={query} onChangeText={setQuery} />
    </>
  );
  const add = tab === 'rules' && (
    <IconButton
      icon={Plus}
      variant="tinted"
      label={t('filing.rule.new')}
      onPress={() => router.push('/rule-form')}
    />
  );
  return (
    <Screen
      title={t(`filing.tabs.${tab}`)}
      accent="money"
      onBack={() => goBack('/accounts')}
      actions={add}
      header={header}
      scroll={false}
    >
      {tab === 'rules' ? (
        <RuleList query={query} />
      ) : (
        <LabelList key={tab} kind={tab === 'tags' ? 'tag' : 'payee'} query={query} />
      )}
    </Screen>
  );
}
