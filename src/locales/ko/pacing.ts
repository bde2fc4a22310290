import type { pacing as english } from '../en/pacing';

export const pacing: typeof english = {
  title: { faster: '후반 스퍼트', even: '고른 페이스', slower: '빠른 출발' },
  faster_one: '{{second}}라운드는 {{secondTime}} 걸려, {{first}}라운드보다 {{seconds}}초 빨랐어요.',
  faster_other:
    '{{second}}라운드는 평균 {{secondTime}} 걸려, {{first}}라운드보다 {{seconds}}초씩 빨랐어요.',
  slower_one: '{{second}}라운드는 {{secondTime}} 걸려, {{first}}라운드보다 {{seconds}}초 느렸어요.',
  slower_other:
    '{{second}}라운드는 평균 {{secondTime}} 걸려, {{first}}라운드보다 {{seconds}}초씩 느렸어요.',
  even_one: '{{first}}라운드는 {{firstTime}}, {{second}}라운드는 {{secondTime}} 걸렸어요.',
  even_other:
    '{{first}}라운드는 평균 {{firstTime}}, {{second}}라운드는 평균 {{secondTime}} 걸렸어요.',
};
