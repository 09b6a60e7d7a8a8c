import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {injectJavaScript} from 'react-native-webview';
import {DatePicker, TimePicker} from '../DateTimeInput';
import {PdfView} from '../PdfView';
import {SignaturePad} from '../SignaturePad';
import {setPlatform} from './platformControls';

const onChange = jest.fn();

beforeEach(() => jest.clearAllMocks());

describe('signature pad', () => {
  const DATA_URL = 'data:image/jpeg;base64,AAAA';
  const getWebView = () => screen.getByTestId('webview');
  const postMessage = (data: string) =>
    fireEvent(getWebView(), 'message', {nativeEvent: {data}});

  beforeEach(() => {
    render(<SignaturePad accessibilityLabel="Signature" onChange={onChange} />);
  });

  test('captures the image after each stroke', () => {
    postMessage('END');
    expect(injectJavaScript).toHaveBeenCalledWith('readSignature();true;');
    postMessage(DATA_URL);
    expect(onChange).toHaveBeenCalledWith(DATA_URL);
  });

  test('a re-render does not rebuild the page', () => {
    const {source} = getWebView().props;
    screen.rerender(
      <SignaturePad accessibilityLabel="Firma" onChange={() => {}} />,
    );
    expect(getWebView().props.source).toBe(source);
  });

  test('reports an empty pad when the page reloads after a stroke', () => {
    fireEvent(getWebView(), 'loadEnd');
    postMessage(DATA_URL);
    fireEvent(getWebView(), 'loadEnd');
    expect(onChange.mock.calls).toEqual([[DATA_URL], [null]]);
  });
});

describe('date and time pickers', () => {
  const props = {
    onChange,
    accessibilityLabel: 'Due',
    locale: 'en-GB',
    colorScheme: 'light',
    textStyle: {color: 'black'},
  };

  function openAndroidPicker(element) {
    setPlatform('android');
    render(element);
    fireEvent.press(screen.getByLabelText('Due'));
    return DateTimePickerAndroid.open.mock.calls[0][0];
  }

  test('a date opens at local noon', () => {
    const dialog = openAndroidPicker(
      <DatePicker {...props} value="2027-03-01" />,
    );
    expect(dialog.value).toEqual(new Date(2027, 2, 1, 12));
    expect(screen.getByText('1 Mar 2027')).toBeOnTheScreen();
  });

  test.each([0, 23])('a date picked at hour %i keeps its local day', hour => {
    const dialog = openAndroidPicker(<DatePicker {...props} value="" />);
    dialog.onValueChange({}, new Date(2027, 2, 1, hour, 30));
    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  test('iOS reports a time as HH:mm', () => {
    setPlatform('ios');
    render(<TimePicker {...props} value="09:00" />);
    fireEvent(
      screen.getByLabelText('Due'),
      'valueChange',
      {},
      new Date(2027, 2, 1, 14, 5),
    );
    expect(onChange).toHaveBeenCalledWith('14:05');
  });
});

test('the PDF view does not trust all certificates', () => {
  const file = {uri: 'file:///data/cache/invoice.pdf'};
  render(
    <PdfView file={file} accessibilityLabel="Invoice" onError={() => {}} />,
  );
  expect(screen.root.findByType('Pdf').props).toMatchObject({
    source: file,
    trustAllCerts: false,
  });
});
