import { POST_MAX_LENGTH, type Addressee, type PostContent } from '@emmaus/contracts/wall';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FormChipField, FormTextField } from '@/components/FormFields';
import { SwitchRow } from '@/components/SwitchRow';

import { ADDRESSEE_OPTIONS } from '../wallOptions';

const PLACEHOLDERS: Record<Addressee, string> = {
  all: 'What is on your heart?',
  pope: 'Dear Holy Father,',
  god: 'Dear God,',
  anyone: 'To whoever needs this today,',
};

export function PostFields({ control }: { control: Control<PostContent> }) {
  const addressee = useWatch({ control, name: 'addressee' });
  return (
    <>
      <FormChipField
        control={control}
        name="addressee"
        label="Addressed to"
        options={ADDRESSEE_OPTIONS}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label="Your words"
        hint="Every member can read this post and see your name, whoever it is addressed to."
        placeholder={PLACEHOLDERS[addressee]}
        limit={POST_MAX_LENGTH}
        scrollEnabled={false}
        style={styles.text}
      />
      <Controller
        control={control}
        name="isQuestion"
        render={({ field }) => (
          <Card isFlush>
            <SwitchRow
              icon={CircleQuestionMark}
              tone="info"
              title="This is a question"
              subtitle="Invites others to answer"
              value={field.value}
              onChange={field.onChange}
            />
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 180 },
});
