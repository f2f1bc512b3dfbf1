import { Dialog } from './Dialog';

/**
 * @param {import('../../../src/adapters/types').DatePickerProps} props
 * @returns {import('react').ReactNode}
 */
export const DatePicker = ({ day, language, labels, onConfirm, onCancel }) => {
  const handleSubmit = (event) => {
    event.preventDefault();
    onConfirm(event.target.elements.day.value);
  };

  return (
    <Dialog title={labels.title} cancelLabel={labels.cancel} onCancel={onCancel}>
      <form onSubmit={handleSubmit}>
        <input
          type="date"
          name="day"
          lang={language}
          aria-label={labels.title}
          defaultValue={day}
          required
        />
        <button type="submit">{labels.confirm}</button>
      </form>
    </Dialog>
  );
};
