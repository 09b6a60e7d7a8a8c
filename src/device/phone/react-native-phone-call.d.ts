declare module 'react-native-phone-call' {
  export default function call(options: {
    number: string;
    prompt?: boolean;
    skipCanOpen?: boolean;
  }): Promise<void>;
}
