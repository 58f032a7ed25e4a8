import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, type RefObject, useContext } from 'react';
import { type TextInput, View } from 'react-native';

import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { ControlFill, InTabs, themedStyles, useWide } from '@/ui/theme/theme';
import { COLUMN_WIDTH, GUTTER, space } from '@/ui/theme/tokens';
import { useKeys } from '@/ui/use-keys';

import { MicButton, openCapture } from '../../shared/bar-controls';
import { AddField } from './add-field';
import type { TaskLine } from './use-task-line';

interface TaskBarProps {
  line: TaskLine;
  input: RefObject<TextInput | null>;
  /** Says where a task will go. */
  placeholder: string;
}

/** The bar above the tabs, on a list of tasks: what is typed or said in it joins that list. */
export function TaskBar({ line, input, placeholder }: TaskBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const wide = useWide();
  const isOnTabs = useContext(InTabs) && !wide;
  const { dueDay, projectId, sectionId } = line.fields;
  const place = {
    on: 'tasks',
    ...(dueDay && { dueDay }),
    ...(projectId && { projectId }),
    ...(sectionId && { sectionId }),
  };
  useKeys({ q: () => input.current?.focus() });

  function handOver(): void {
    openCapture({ text: line.text.trim() });
    line.type('');
  }

  return (
    <View style={[styles.bar, !isOnTabs && styles.alone]}>
      <View style={[styles.content, wide && styles.column]}>
        <ControlFill value="raised">
          <AddField
            {...{ line, input, placeholder }}
            idle={<MicButton place={place} />}
            extra={
              line.count === 1 && (
                <Chip icon={Sparkles} label={t('tasks.add.notATask')} onPress={handOver} />
              )
            }
          />
        </ControlFill>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingTop: space.sm,
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  alone: { paddingBottom: space.md },
  content: { paddingHorizontal: space.md },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
}));
