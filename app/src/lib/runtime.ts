// What the libraries need from the JavaScript engine. Imported before anything else.
import { z } from 'zod';
import './polyfills';

// Compiling parsers takes eval, which the web build's content security policy forbids.
z.config({ jitless: true });
