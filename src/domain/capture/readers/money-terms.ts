import { amountText } from '../amounts';
import type { Clause, Span } from '../clause';
import type { MoneyEntry } from '../entries';
import type { SharingWords } from '../people';
import { type AmountUnit, pricesIn } from '../prices';
import { tagsIn } from './project';

/** Stands for those whom "split 3 ways" leaves unnamed, until the user names them. */
const UNNAMED = { en: 'Others', es: 'Los demás' };

export interface Terms extends Pick<MoneyEntry, 'instalments' | 'sharing' | 'tags'> {
  spans: Span[];
}

/** In "TV 900 in 12 payments of 85", what the payments come to above the price is interest. */
function instalmentsIn(clause: Clause, price: AmountUnit): Terms {
  const [said] = clause.all('instalments');
  const count = price.amount.instalments ?? said?.count;
  const total = price.amount.value;
  const cash = price.amount.instalments
    ? pricesIn(clause).find(
        (unit) => unit !== price && unit.amount.value > total / 2 && unit.amount.value <= total,
      )
    : undefined;
  const above = total - (cash?.amount.value ?? total);
  const interest = above > 0 ? amountText({ ...price.amount, value: above }, clause.context) : null;
  return {
    ...(count && { instalments: { count, interest } }),
    spans: [said ?? [], cash ?? []].flat(),
  };
}

function sharingIn(clause: Clause, total: number): Terms {
  const spans = clause.all('sharing');
  const { ways, own, paidBy = null } = Object.assign({}, ...spans) as SharingWords;
  const named = [...new Set(spans.flatMap(({ people = [] }) => people).concat(paidBy ?? []))];
  const hasUnnamed = ways ? named.length + 1 < ways : named.length === 0;
  // With people missing, the user's share is said outright, and theirs is what is left.
  const share =
    own ??
    (ways && hasUnnamed
      ? { value: total / ways, digits: null, currency: null, measure: null }
      : null);
  const ownShare =
    share &&
    amountText({ ...share, value: Math.ceil(share.value * 100 - 1e-6) / 100 }, clause.context);
  const people = named.length === 0 ? [UNNAMED[clause.line.language]] : named;
  return spans.length > 0 ? { sharing: { people, ownShare, paidBy }, spans } : { spans };
}

/** How a payment is divided, over months or between people, and its tags. */
export function termsOf(clause: Clause, price: AmountUnit, total: number): Terms {
  const tags = tagsIn(clause);
  const parts = [instalmentsIn(clause, price), sharingIn(clause, total)];
  return {
    ...Object.assign({}, ...parts),
    ...(tags[0] && { tags: tags.map(({ name }) => name) }),
    spans: [...parts.flatMap(({ spans }) => spans), ...tags],
  };
}
