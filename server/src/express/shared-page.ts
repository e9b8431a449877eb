import {
  cleanLine,
  cleanText,
  idSchema,
  isolated,
  percentOf,
  refusals,
  resultsNotice,
  type Topic,
} from '@live-topic-voting/contract';
import escape from 'escape-html';
import type { RequestHandler } from 'express';
import type { Context } from '~/lib/context';
import { asRefusal, found } from '~/lib/refusal';
import { nameOnPages } from '~/services/community/settings';
import { readTopic } from '~/services/topics/read-topic';

const style = `
  :root { color-scheme: light dark; --chrome: #BC4B08; --page: #F6F5F5; --card: #FFF; --text: #141823; --muted: #5F5E66; --line: #E6E6E6; --action: #AC4406 }
  @media (prefers-color-scheme: dark) { :root { --chrome: #7A3206; --page: #121113; --card: #1E1C1F; --text: #F4F1EF; --muted: #B3AFB6; --line: #38353A; --action: #FF9A5C } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
  header { background: var(--chrome); color: #FFF; padding: 14px; text-align: center; font-size: 1.125rem }
  main { max-width: 36rem; margin: 8px auto; padding: 16px; background: var(--card); border: 1px solid var(--line); border-radius: 8px }
  h1 { font-size: 1.375rem; margin: 0 } p { white-space: pre-line } small { color: var(--muted) } header, h1, p, bdi { overflow: hidden }
  ul { list-style: none; padding: 0 } li { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0; border-top: 1px solid var(--line) }
  b { white-space: nowrap } a { display: block; padding: 12px; text-align: center; font-weight: bold; color: var(--action) }
  a.primary { background: var(--chrome); color: #FFF; border-radius: 4px; text-decoration: none }`;

function page(name: string, title: string, head: string, body: string): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title><link rel="icon" href="/app/favicon.ico">${head}<style>${style}</style></head>
<body><header dir="auto">${escape(name)}</header><main><h1 dir="auto">${escape(title)}</h1>${body}</main></body></html>`;
}

function previewTags(name: string, topic: Topic, url: string): string {
  const tags = {
    'og:type': 'website',
    'og:site_name': name,
    'og:url': url,
    'og:title': cleanLine(topic.title),
    'og:description': topic.options.map(({ label }) => isolated(label)).join(' · '),
  };
  return Object.entries(tags)
    .map(([property, content]) => `<meta property="${property}" content="${escape(content)}">`)
    .join('');
}

function standing({ status, participantCount, type }: Topic): string {
  const people = participantCount === 1 ? '1 participant' : `${participantCount} participants`;
  const parts = [
    status === 'closed' ? 'Closed' : 'Open',
    participantCount === 0 ? 'No votes yet' : people,
  ];
  if (status === 'closed' && type === 'multi' && participantCount > 0)
    parts.push('percent of participants');
  return parts.join(' · ');
}

function topicBody(topic: Topic, scheme: string): string {
  const options = topic.options.map(({ label, voteCount }) => {
    const result =
      voteCount === null || topic.participantCount === 0
        ? ''
        : `<b>${percentOf(voteCount, topic.participantCount)}% (${voteCount})</b>`;
    return `<li><bdi>${escape(cleanLine(label))}</bdi>${result}</li>`;
  });
  return `${topic.description ? `<p dir="auto">${escape(cleanText(topic.description))}</p>` : ''}
<p><small>${standing(topic)}</small></p><ul>${options.join('')}</ul>
<a class="primary" href="${scheme}://topic/${topic.id}">Open in app</a><a href="/app/topic/${topic.id}">Open in the browser</a>
<p><small>${resultsNotice}</small></p>`;
}

/**
 * What a shared link shows to someone without the app: the topic as a guest may see it. Its text is
 * cleaned again, because release 1.0.0 stored direction overrides and stacked marks.
 */
export function sharedPage(context: Context): RequestHandler {
  return async (request, response) => {
    response.set('cache-control', 'no-store').type('html');
    const naming = nameOnPages(context);
    try {
      const topic = await readTopic(
        context,
        found(idSchema.safeParse(request.params.id).data),
        null,
      );
      const name = await naming;
      const head = previewTags(name, topic, `${context.publicUrl()}/t/${topic.id}`);
      response.send(
        page(name, cleanLine(topic.title), head, topicBody(topic, context.config.APP_SCHEME)),
      );
    } catch (error) {
      const { status, message } = refusals[asRefusal(error, context.log).code];
      const title = status < 500 ? refusals.topic_hidden.message : message;
      response
        .status(status)
        .send(page(await naming, title, '', '<a href="/app/">See other topics</a>'));
    }
  };
}
