import type { HandoverNote } from '@weftwatch/domain/contracts/handoverNotes';

import { Notice } from '@/components/common/Notice';
import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { joinFacts } from '@/utils/words';

interface HandoverNotesProps {
  notes: HandoverNote[];
}

export const HandoverNotes = ({ notes }: HandoverNotesProps) => {
  const { whenOf } = useFactoryTime();
  return notes.map(({ id, by, shiftName, at, text }) => (
    <Notice
      key={id}
      icon="note-text-outline"
      title={joinFacts(by.name, localName(shiftName), whenOf(at))}
      message={text}
    />
  ));
};
