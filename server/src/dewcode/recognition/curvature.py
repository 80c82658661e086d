"""Flattens a label that is curved around a bottle or seen in perspective.

One smooth surface is fitted to all lines: the point of row `v` at column `x` lies at
`y = v + displacement(x, v)`, where the displacement is a polynomial.
"""

from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike, Scalar
from numpy.polynomial.polynomial import polyvander, polyvander2d
from numpy.typing import NDArray

from dewcode.recognition.lines import TextLine, select_interpolation

COLUMN_DEGREE = 4
ROW_DEGREE = 2
RIDGE_PENALTY = 0.01
FIT_ITERATION_COUNT = 3
# In line heights.
MIN_LINE_LENGTH = 3
OUTLIER_DEVIATION = 0.1
MARGIN = 1.5


def flatten_image(image: MatLike, lines: Sequence[TextLine], border_color: Scalar) -> MatLike:
    """Shift the pixels of `image` vertically so that `lines` become straight and level."""
    lines = [line for line in lines if line.length >= MIN_LINE_LENGTH]
    if not lines:
        return image
    points = np.concatenate([np.column_stack([line.xs, line.ys]) for line in lines])
    (left, top), (right, bottom) = points.min(axis=0), points.max(axis=0)
    centre_x, centre_y = (left + right) / 2, (top + bottom) / 2
    radius = max(right - left, bottom - top) / 2
    coefficients = _fit_displacement(
        [
            TextLine(
                (line.xs - centre_x) / radius, (line.ys - centre_y) / radius, line.height / radius
            )
            for line in lines
        ]
    )
    line_height = float(np.median([line.height for line in lines]))
    margin = MARGIN * line_height
    rows = np.arange(min(0, int(top - margin)), max(image.shape[0], int(bottom + margin)))
    columns = np.arange(image.shape[1])
    # A polynomial diverges outside its data, so the displacement is held constant there.
    row_terms = polyvander((rows.clip(top, bottom) - centre_y) / radius, ROW_DEGREE)
    column_terms = polyvander(
        (columns.clip(left - margin, right + margin) - centre_x) / radius, COLUMN_DEGREE
    )
    map_x, map_y = np.meshgrid(columns.astype(np.float32), rows.astype(np.float32))
    map_y += np.einsum("rd,cd->rc", row_terms, radius * column_terms @ coefficients)
    return cv2.remap(
        image, map_x, map_y, select_interpolation(line_height), borderValue=border_color
    )


def _fit_displacement(lines: Sequence[TextLine]) -> NDArray[np.float64]:
    """Return the coefficients, indexed by column power and row power.

    The least-squares fit is reweighted, so that a badly traced line has little influence.
    """
    flat_ys = [line.ys for line in lines]
    weights = np.ones(len(lines))
    for _ in range(FIT_ITERATION_COUNT):
        terms = [
            polyvander2d(line.xs, np.full_like(ys, ys.mean()), [COLUMN_DEGREE, ROW_DEGREE])
            for line, ys in zip(lines, flat_ys, strict=True)
        ]
        # Subtracting each line's mean eliminates its unknown row from the equations.
        design = np.concatenate([line_terms - line_terms.mean(axis=0) for line_terms in terms])
        targets = np.concatenate([line.ys - line.ys.mean() for line in lines])
        weighted_design = design.T * np.repeat(weights, [len(line.xs) for line in lines])
        coefficients = np.linalg.solve(
            weighted_design @ design + RIDGE_PENALTY * np.eye(design.shape[1]),
            weighted_design @ targets,
        )
        flat_ys = [
            line.ys - line_terms @ coefficients
            for line, line_terms in zip(lines, terms, strict=True)
        ]
        deviations = [ys.std() / line.height for line, ys in zip(lines, flat_ys, strict=True)]
        weights = 1 / (1 + (np.array(deviations) / OUTLIER_DEVIATION) ** 2)
    return coefficients.reshape(COLUMN_DEGREE + 1, ROW_DEGREE + 1).astype(np.float64)
