import numpy as np
import pytest

from dewcode.recognition.curvature import flatten_image
from dewcode.recognition.lines import fill_missed_cores, trace_lines

MAP_SHAPE = (160, 400)
CORE_THICKNESS = 8


def draw_cores(centre_ys, curve_depth=0):
    ys, xs = np.indices(MAP_SHAPE) + 0.5
    flat_ys = ys - curve_depth * (1 - (2 * xs / MAP_SHAPE[1] - 1) ** 2)
    distances = abs(flat_ys[..., None] - centre_ys).min(axis=-1)
    return (distances < CORE_THICKNESS / 2).astype(np.float32)


def trace_centre_ys(probability_map):
    return {round(y) for line in trace_lines(probability_map, MAP_SHAPE) for y in line.ys}


def test_centre_line_follows_a_curved_core():
    (line,) = trace_lines(draw_cores([40], curve_depth=30), MAP_SHAPE)

    assert (line.ys.min(), line.ys.max()) == pytest.approx((40, 70), abs=1)


def test_touching_cores_give_separate_lines():
    probability_map = draw_cores([40, 60])
    probability_map[40:60, 200:205] = 1

    assert trace_centre_ys(probability_map) == {40, 60}


def test_coarse_map_supplies_only_the_lines_that_the_fine_map_lacks():
    probability_map = fill_missed_cores(draw_cores([40]), draw_cores([43, 80]))

    assert trace_centre_ys(probability_map) == {40, 80}


def test_paragraph_patch_in_the_coarse_map_adds_no_line():
    paragraph_patch = draw_cores(list(range(40, 72)))

    probability_map = fill_missed_cores(draw_cores([40, 72]), paragraph_patch)

    assert trace_centre_ys(probability_map) == {40, 72}


def test_flattening_makes_curved_lines_level():
    curved_map = draw_cores([30, 60, 90], curve_depth=40)

    flat_map = flatten_image(curved_map, trace_lines(curved_map, MAP_SHAPE), border_color=0)

    deviations = [np.ptp(line.ys) for line in trace_lines(flat_map, flat_map.shape)]
    assert deviations == pytest.approx([0, 0, 0], abs=1.5)
