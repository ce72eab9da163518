#!/usr/bin/env python
"""Django's command line with the development settings."""

import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    sys.path.insert(1, str(Path(__file__).resolve().parents[2] / "server"))
    os.environ["DJANGO_SETTINGS_MODULE"] = "devserver.settings"
    execute_from_command_line(sys.argv)
