"""Reads the TOML files that describe the sample catalogue."""

import tomllib
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from catalogue.choices import Activity, Audience

DATA_DIRECTORY = Path(__file__).parent / "data"
MEDIA_DIRECTORY = Path(__file__).resolve().parents[3] / "media"

DEFAULT_MET_BY_ACTIVITY: dict[str, float] = {
    Activity.RELAXATION: 1,
    Activity.YOGA: 2.3,
    Activity.STRETCHING: 2.3,
    Activity.KIDS_YOGA: 2.3,
    Activity.PILATES: 2.8,
    Activity.STRENGTH: 3.5,
    Activity.KIDS_DANCE: 4,
    Activity.BARRE: 5,
    Activity.FUNCTIONAL: 5,
    Activity.KIDS_FITNESS: 5,
}


@dataclass(frozen=True)
class Exercise:
    key: str
    name: str
    phrase: str
    cues: list[str]
    is_low_impact: bool = True


@dataclass(frozen=True)
class Series:
    """Sessions with one theme: one for each title, cycling through the other lists."""

    key: str
    coach: str
    level: str
    activity: str
    equipment: list[str]
    met: float
    minutes: list[int]
    exercises: list[Exercise]
    thumbnails: list[str]
    summaries: list[str]
    titles: list[str]
    audience: str = Audience.MOTHERS
    is_recovery: bool = False


def read_data_file(name: str | Path) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / name).read_text(encoding="utf-8"))


def load_series() -> list[Series]:
    exercises = {
        key: Exercise(key=key, **table) for key, table in read_data_file("exercises.toml").items()
    }
    all_series = []
    for path in sorted(DATA_DIRECTORY.glob("series/*.toml")):
        document = read_data_file(path)
        for key, table in document["series"].items():
            fields = document["defaults"] | table
            fields["exercises"] = [exercises[name] for name in fields["exercises"]]
            if "met" not in fields:
                fields["met"] = DEFAULT_MET_BY_ACTIVITY[fields["activity"]]
            all_series.append(Series(key=key, **fields))
    return all_series
