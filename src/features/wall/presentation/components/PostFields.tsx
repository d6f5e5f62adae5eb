import { POST_MAX_LENGTH, type Addressee, type PostContent } from '@emmaus/contracts/wall';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormFields';
import { SwitchRow } from '@/components/SwitchRow';

import { AddresseePicker } from './AddresseePicker';

const PLACEHOLDERS: Record<Addressee, string> = {
  all: 'What is on your heart?',
  pope: 'Dear Holy Father,',
  god: 'Dear God,',
  anyone: 'To whoever needs this today,',
};

export function PostFields({ control }: { control: Control<PostContent> }) {
  const { field: addressee } = useController({ control, name: 'addressee' });
  const { field: isQuestion } = useController({ control, name: 'isQuestion' });
  return (
    <>
      <AddresseePicker value={addressee.value} onChange={addressee.onChange} />
      <FormTextField
        multiline
        control={control}
        name="text"
        label="Your words"
        placeholder={PLACEHOLDERS[addressee.value]}
        limit={POST_MAX_LENGTH}
        scrollEnabled={false}
        style={styles.text}
      />
      <Card isFlush>
        <SwitchRow
          icon={CircleQuestionMark}
          tone="info"
          title="This is a question"
          subtitle="Invites others to answer"
          value={isQuestion.value}
          onChange={isQuestion.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 180 },
});
