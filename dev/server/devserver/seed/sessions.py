"""Turns each series into published sessions, with chapters that match their playlists."""

import random
from collections.abc import Sequence
from datetime import timedelta
from itertools import cycle, pairwise, zip_longest
from operator import attrgetter
from typing import TypeVar

from django.utils import timezone
from django.utils.text import get_text_list, slugify

from catalogue.choices import PublicationStatus
from catalogue.models import ID_ALPHABET, ID_LENGTH, Chapter, Coach, Session
from devserver.seed.media import SEGMENT_DURATION_SEC, store_playlist
from devserver.seed.sources import Exercise, Series, load_series, read_data_file

Item = TypeVar("Item")

MIN_CHAPTER_COUNT = 4
MAX_CHAPTER_COUNT = 16
CHAPTERS_PER_MINUTE = 0.6
# Chapters are optional, so one sample shows the app without them.
TITLE_WITHOUT_CHAPTERS = "Just breathe"


def create_sessions(thumbnail_keys: dict[str, str]) -> dict[str, list[Session]]:
    """Creates the coaches, sessions and chapters. Returns the sessions by series key."""
    coaches = {
        name: Coach(name=name, qualifications=qualifications)
        for name, qualifications in read_data_file("coaches.toml").items()
    }
    sessions_by_series: dict[str, list[Session]] = {}
    chapters: list[Chapter] = []
    for series in load_series():
        sessions = [build_session(series, index) for index in range(len(series.titles))]
        sessions_by_series[series.key] = sessions
        # Home suggests sessions of a similar length together, so those get different thumbnails.
        sessions_by_duration = sorted(sessions, key=attrgetter("duration_sec"))
        for session, thumbnail_name in zip(sessions_by_duration, cycle(series.thumbnails)):
            session.coach = coaches[series.coach]
            session.thumbnail_key = thumbnail_keys[thumbnail_name]
            chapters += build_video(session, series.exercises)

    sessions = interleave_series(list(sessions_by_series.values()))
    now = timezone.now()
    for index, session in enumerate(sessions):
        session.created_at = now - timedelta(days=1, hours=index * 12)
    Coach.objects.bulk_create(coaches.values())
    Session.objects.bulk_create(sessions)
    Chapter.objects.bulk_create(
        chapter for chapter in chapters if chapter.session.title != TITLE_WITHOUT_CHAPTERS
    )
    return sessions_by_series


def get_cyclic_item(items: Sequence[Item], index: int) -> Item:
    return items[index % len(items)]


def derive_id(title: str) -> str:
    return "".join(random.Random(title).choices(ID_ALPHABET, k=ID_LENGTH))


def build_session(series: Series, index: int) -> Session:
    title = series.titles[index]
    exercise_list = get_text_list([exercise.phrase for exercise in series.exercises], "and")
    summary = get_cyclic_item(series.summaries, index)
    return Session(
        id=derive_id(title),
        title=title,
        file_name=f"{slugify(title)}.mp4",
        description=f"{summary} With {exercise_list}." if len(series.exercises) > 1 else summary,
        audience=series.audience,
        level=series.level,
        activity=series.activity,
        equipment=series.equipment,
        met=series.met,
        is_low_impact=all(exercise.is_low_impact for exercise in series.exercises),
        is_recovery=series.is_recovery,
        duration_sec=get_cyclic_item(series.minutes, index) * 60,
        status=PublicationStatus.PUBLISHED,
    )


def build_video(session: Session, exercises: list[Exercise]) -> list[Chapter]:
    """Stores the session's playlist, in rounds of `exercises`, and returns its unsaved chapters."""
    duration_sec = session.duration_sec or 0
    chapter_count = round(duration_sec / 60 * CHAPTERS_PER_MINUTE)
    chapter_count = min(max(chapter_count, MIN_CHAPTER_COUNT), MAX_CHAPTER_COUNT)
    segment_count = duration_sec // SEGMENT_DURATION_SEC
    boundaries = [segment_count * index // chapter_count for index in range(chapter_count + 1)]

    chapters: list[Chapter] = []
    segment_names = []
    for (start, end), exercise in zip(pairwise(boundaries), cycle(exercises)):
        round_index = len(chapters) // len(exercises)
        chapters.append(
            Chapter(
                session=session,
                start_sec=start * SEGMENT_DURATION_SEC,
                exercise_name=exercise.name,
                cue=get_cyclic_item(exercise.cues, round_index),
            )
        )
        segment_names += [exercise.key] * (end - start)
    session.playlist_path = store_playlist(session.id, segment_names)
    return chapters


def interleave_series(all_series: list[list[Session]]) -> list[Session]:
    """Orders the library so that neighbouring sessions differ in theme and thumbnail."""
    shuffled_series = random.Random(1).sample(all_series, k=len(all_series))
    pending_sessions = [item for row in zip_longest(*shuffled_series) for item in row if item]
    sessions = [pending_sessions.pop(0)]
    while pending_sessions:
        previous_key = sessions[-1].thumbnail_key
        candidates = (item for item in pending_sessions if item.thumbnail_key != previous_key)
        sessions.append(next(candidates, pending_sessions[0]))
        pending_sessions.remove(sessions[-1])
    return sessions
