import type {InitialState} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RegisterScreen} from '@screens/RegisterScreen/RegisterScreen';
import {ForgotPasswordScreen} from '@screens/ForgotPasswordScreen/ForgotPasswordScreen';
import {ResetPasswordScreen} from '@screens/ResetPasswordScreen/ResetPasswordScreen';
import {VerifyEmailScreen} from '@screens/VerifyEmailScreen/VerifyEmailScreen';
import {WelcomeScreen} from '@screens/WelcomeScreen/WelcomeScreen';
import type {CodeRequest} from '@storage/sessionStorage';
import {useAppDispatch} from '@store/hooks';
import {setCodeRequest} from '@sync/codeThunks';
import type {AccountParamList} from './routes';

const Stack = createNativeStackNavigator<AccountParamList>();

/** Returns the stack that led to the screen on which the mailed code is entered. */
export function createCodeEntryState({
  email,
  registrationId,
}: CodeRequest): InitialState {
  const routes = registrationId
    ? [
        {name: 'Register', params: {email}},
        {name: 'VerifyEmail', params: {email, registrationId}},
      ]
    : [
        {name: 'ForgotPassword', params: {email}},
        {name: 'ResetPassword', params: {email}},
      ];
  return {routes: [{name: 'Welcome'}, ...routes]};
}

export function AccountNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const codeListeners = {beforeRemove: () => dispatch(setCodeRequest(null))};
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen
        name="VerifyEmail"
        component={VerifyEmailScreen}
        listeners={codeListeners}
      />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen
        name="ResetPassword"
        component={ResetPasswordScreen}
        listeners={codeListeners}
      />
    </Stack.Navigator>
  );
}
